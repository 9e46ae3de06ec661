import {BrowserRouter, Route, Routes} from 'react-router-dom';
import {NoticeProvider} from './context/NoticeContext.jsx';
import {SessionProvider} from './context/SessionContext.jsx';
import OfficeLayout from './layouts/OfficeLayout.jsx';
import Dashboard from './pages/Dashboard.jsx';
import Log from './pages/Log.jsx';
import Missing from './pages/Missing.jsx';
import Queue from './pages/Queue.jsx';
import Reports from './pages/Reports.jsx';
import Review from './pages/Review.jsx';
import Rewards from './pages/Rewards.jsx';
import SignIn from './pages/SignIn.jsx';
import Spots from './pages/Spots.jsx';
import User from './pages/User.jsx';
import Users from './pages/Users.jsx';
import GuardedRoute from './routes/GuardedRoute.jsx';

export default function App() {
  return (
    <BrowserRouter basename="/admin">
      <SessionProvider>
        <NoticeProvider>
          <Routes>
            <Route path="sign-in" element={<SignIn />} />
            <Route element={<GuardedRoute />}>
              <Route element={<OfficeLayout />}>
                <Route index element={<Dashboard />} />
                <Route path="queue" element={<Queue />} />
                <Route path="queue/:id" element={<Review />} />
                <Route path="spots" element={<Spots />} />
                <Route path="spots/:id" element={<Review />} />
                <Route path="reports" element={<Reports />} />
                <Route path="users" element={<Users />} />
                <Route path="users/:id" element={<User />} />
                <Route path="rewards" element={<Rewards />} />
                <Route path="log" element={<Log />} />
                <Route path="*" element={<Missing />} />
              </Route>
            </Route>
          </Routes>
        </NoticeProvider>
      </SessionProvider>
    </BrowserRouter>
  );
}
