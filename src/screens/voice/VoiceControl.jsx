import { useKiosk } from '../../hooks/useKiosk';
import { usePermission } from '../../hooks/usePermission';
import VoiceAssistant from './components/VoiceAssistant';

const VoiceControl = () => {
  const { voiceEnabled, speechAvailable } = useKiosk();
  const microphone = usePermission('microphone');
  const mayListen = ['granted', 'undetermined'].includes(microphone.status);

  return voiceEnabled && speechAvailable && mayListen ? (
    <VoiceAssistant microphone={microphone} />
  ) : null;
};

export default VoiceControl;
