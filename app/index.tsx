export { LastTabRedirect as default } from '../src/components/shell';
