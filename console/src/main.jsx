import { mount } from './mount.jsx';
import { areaText } from './pages/index.js';
import ConsoleRouter from './shell/ConsoleRouter.jsx';

mount(<ConsoleRouter />, areaText);
