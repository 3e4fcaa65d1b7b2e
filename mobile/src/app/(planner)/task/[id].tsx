export { TaskSheet as default } from '@/features/task-detail/task-sheet';
