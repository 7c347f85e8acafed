import { listRooms } from '../services/adminService';
import { useAdminQuery } from './useAdminSession';

export const useRooms = session => useAdminQuery(session, 'rooms', listRooms);
