export { TagScreen as default } from '@/features/lists/tag-screen';
