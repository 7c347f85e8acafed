export { default as VoiceControl } from './VoiceControl';
