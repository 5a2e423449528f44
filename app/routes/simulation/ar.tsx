export { SimulationArScreen as default } from '@/app/features/simulation/ar/SimulationArScreen';
