export { AgeLimitScreen as default } from '@/screens/settings/ruleScreens';
