export { RootNavigator as default } from '@/shell/root-navigator';

/** Keeps Home beneath a sheet that a link opens. */
export const unstable_settings = { anchor: 'index' };
