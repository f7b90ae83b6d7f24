export { default } from '@/features/navigation/tabs-layout';
