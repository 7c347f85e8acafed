import BookNowScreen from './BookNowScreen';
import FindRoomScreen from './FindRoomScreen';
import MeetingDetailScreen from './MeetingDetailScreen';
import RoomHomeScreen from './RoomHomeScreen';

export const screens = {
  RoomHome: RoomHomeScreen,
  BookNow: BookNowScreen,
  MeetingDetail: MeetingDetailScreen,
  FindRoom: FindRoomScreen,
};
