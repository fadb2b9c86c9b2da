import {defineMessages} from '../defineMessages';

export default defineMessages({en: {}, zh: {}});
