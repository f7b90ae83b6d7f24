export { default } from '@/features/navigation/not-found-screen';
