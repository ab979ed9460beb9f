export { RadioLibraryScreen as default } from '@/components/radios/RadioLibraryScreen';
