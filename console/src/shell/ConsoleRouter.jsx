import { createBrowserRouter, Navigate } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import { tenantPath } from '../api/client.js';
import { pages } from '../pages/index.js';
import CrashPage from './CrashPage.jsx';
import NotFoundPage from './NotFoundPage.jsx';
import SessionGate from './SessionGate.jsx';

const toRoute = ({ path, Component }) => ({ path, Component });

const router = createBrowserRouter(
  [
    {
      ErrorBoundary: CrashPage,
      children: [
        ...pages.filter(page => page.public).map(toRoute),
        {
          Component: SessionGate,
          children: [
            { index: true, element: <Navigate to="/fleet" replace /> },
            ...pages.filter(page => !page.public).map(toRoute),
            { path: '*', Component: NotFoundPage },
          ],
        },
      ],
    },
  ],
  { basename: `${tenantPath}/console` },
);

const ConsoleRouter = () => <RouterProvider router={router} />;

export default ConsoleRouter;
