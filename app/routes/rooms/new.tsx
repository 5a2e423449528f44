export { NewRoomScreen as default } from '@/app/features/rooms/create/NewRoomScreen';
