import {atom} from 'jotai';

export const isOnlineAtom = atom(true);
