export const VoiceControl = () => null;
