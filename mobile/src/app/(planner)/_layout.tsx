export { PlannerLayout as default } from '@/features/shell/planner-layout';

/** A screen that is opened by its address still has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };
