import { addVoiceRoute } from './voiceRoute.js';

export default context => ({
  routes: app => addVoiceRoute(app, context),
  retention: [{ table: 'voice_requests', column: 'created_at', days: 7 }],
});
