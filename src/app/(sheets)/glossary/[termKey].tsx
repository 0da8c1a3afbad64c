export { GlossaryTermScreen as default } from '@/screens/techniques/glossary-term-screen';
