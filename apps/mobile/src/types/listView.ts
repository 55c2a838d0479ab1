export type ListTab = 'all' | 'favourites' | 'toHear' | 'finished';

export type ListSort = 'newest' | 'oldest' | 'shortest';

/** Which articles the playlist shows, and in what order. */
export interface ListView {
  tab: ListTab;
  search: string;
  sort: ListSort;
}

export const wholeList: ListView = { tab: 'all', search: '', sort: 'newest' };
