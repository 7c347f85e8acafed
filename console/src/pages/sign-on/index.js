import {
  mdiAccountClockOutline,
  mdiClipboardTextClockOutline,
  mdiShieldKeyOutline,
} from '@mdi/js';
import ApprovalPage from './ApprovalPage.jsx';
import AuditPage from './AuditPage.jsx';
import ProblemPage from './ProblemPage.jsx';
import SessionsPage from './SessionsPage.jsx';
import SetupPage from './SetupPage.jsx';
import SignOnPage from './SignOnPage.jsx';

export { default as Notice } from './CertificateNotice.jsx';
export { text } from './text.js';

export const pages = [
  {
    path: '/sign-on',
    Component: SignOnPage,
    nav: { labelKey: 'settings.title', icon: mdiShieldKeyOutline },
  },
  {
    path: '/sessions',
    Component: SessionsPage,
    nav: { labelKey: 'sessions.title', icon: mdiAccountClockOutline },
  },
  {
    path: '/audit',
    Component: AuditPage,
    nav: { labelKey: 'audit.title', icon: mdiClipboardTextClockOutline },
  },
  { path: '/setup', Component: SetupPage, public: true },
  { path: '/approve/:id', Component: ApprovalPage, public: true },
  { path: '/sign-in-problem', Component: ProblemPage, public: true },
];
