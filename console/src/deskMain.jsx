import { mount } from './mount.jsx';
import DeskPage, { text } from './employee/DeskPage.jsx';

mount(<DeskPage />, { employee: text });
