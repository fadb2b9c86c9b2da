import {Share} from 'react-native';

import type {SharingService} from '@/services/device';

export const sharing: SharingService = {
  async shareText({title, message}) {
    // Android reads an email's subject from `title`, and iOS from `subject`.
    await Share.share({title, message}, {subject: title});
  },
};
