export { RoomsScreen as default } from '@/app/features/rooms/RoomsScreen';
