export { SheetNavigator as default } from '@/components/sheet/sheet-navigator';
