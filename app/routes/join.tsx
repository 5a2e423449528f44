export { JoinScreen as default } from '@/app/features/rooms/join/JoinScreen';
