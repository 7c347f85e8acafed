import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  GestureDetector,
  useLongPressGesture,
} from 'react-native-gesture-handler';
import { Button, showHint } from '../../../components/common';
import { useDevice } from '../../../contexts/DeviceContext';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { useVoiceRequest } from '../../../hooks/useVoiceRequest';
import { activity } from '../../../navigation/signals';
import CommandDialog from './CommandDialog';
import Examples from './Examples';
import ListeningDialog from './ListeningDialog';
import ReplyDialog from './ReplyDialog';

const HOLD_MS = 200;
// A finger drifts while its owner talks.
const DRIFT = 400;

const VoiceAssistant = ({ microphone }) => {
  const { t } = useTranslation('voice');
  const { speech } = useDevice();
  const { isOnline } = useSyncStatus();
  const { phase, request, listen, release, close } = useVoiceRequest();

  const prepare = async () => {
    if (
      microphone.status === 'granted' ||
      (await microphone.request()) === 'granted'
    ) {
      showHint(t('holdHint'));
    }
  };

  const hold = useLongPressGesture({
    testID: 'hold-to-talk',
    minDuration: HOLD_MS,
    maxDistance: DRIFT,
    shouldCancelWhenOutside: false,
    onActivate: () => {
      activity.emit();
      if (!isOnline) {
        showHint(t('unavailableOffline'));
      } else if (microphone.status === 'granted') {
        // Or the microphone would hear the last reply.
        speech.stop();
        listen();
      } else {
        prepare();
      }
    },
    onDeactivate: ({ canceled }) => (canceled ? close() : release()),
  });

  const isUnderstood = request && request.intent !== 'unknown';

  return (
    <>
      <GestureDetector gesture={hold}>
        <View collapsable={false}>
          <Button
            iconOnly
            icon={isOnline ? 'microphone' : 'microphone-off'}
            variant={phase === 'listening' ? 'primary' : 'secondary'}
            label={t('hold')}
            disabledReason={isOnline ? undefined : t('unavailableOffline')}
            onPress={() => phase || prepare()}
          />
        </View>
      </GestureDetector>
      {(phase === 'listening' || phase === 'sending') && (
        <ListeningDialog phase={phase} onClose={close} />
      )}
      {phase === 'failed' && (
        <ReplyDialog reply={t('failed')} onClose={close} />
      )}
      {request && !isUnderstood && (
        <ReplyDialog
          reply={t('unknown')}
          transcript={request.transcript}
          onClose={close}
        >
          <Examples />
        </ReplyDialog>
      )}
      {isUnderstood && <CommandDialog request={request} onClose={close} />}
    </>
  );
};

export default VoiceAssistant;
