import { isStaff } from '@tallywalk/core';
import { Outlet } from 'react-router';
import { useCurrentUser } from '../api/session';
import { NotFoundPage } from './NotFoundPage';

/** For a client, the routes below it do not exist. */
export function StaffGate() {
  return isStaff(useCurrentUser().role) ? <Outlet /> : <NotFoundPage />;
}
