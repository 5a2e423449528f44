export { SimulationScreen as default } from '@/app/features/simulation/SimulationScreen';
