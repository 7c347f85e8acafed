import admin from './admin.json';
import common from './common.json';
import desk from './desk.json';
import room from './room.json';
import setup from './setup.json';
import voice from './voice.json';

export default { admin, common, desk, room, setup, voice };
