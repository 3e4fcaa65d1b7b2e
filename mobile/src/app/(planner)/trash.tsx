export { TrashScreen as default } from '@/features/lists/trash-screen';
