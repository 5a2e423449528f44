export { RoomScreen as default } from '@/app/features/rooms/detail/RoomScreen';
