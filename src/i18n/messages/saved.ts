import {defineMessages} from '../defineMessages';

export default defineMessages({
  en: {
    star: {
      add: 'Save',
      remove: 'Remove from Saved',
      added: 'Added to Saved',
      removed: 'Removed from Saved',
    },
    tab: {
      favorites: 'Favourites ({{itemCount}})',
      reports: 'My Reports ({{itemCount}})',
    },
    delete: 'Delete',
    deleteItem: 'Delete {{name}}',
    deleted: 'Deleted {{name}}',
    undo: 'Undo',
    restored: 'Restored {{name}}',
    favorites: {
      emptyTitle: 'No favourites yet',
      emptyMessage:
        'Tap the star on a place or a facility to keep it here. Favourites open even without a connection.',
      explore: 'Explore the map',
    },
    reports: {
      emptyTitle: 'No reports yet',
      emptyMessage:
        'Found a ramp, lift or toilet that the map is missing? Report it, and it shows on your map at once.',
      start: 'Start a report',
      untitled: 'Unnamed report',
      unsavedChanges: 'Unsaved changes',
      unreadable: 'Some reports could not be read',
      unreadableDetail:
        'They are kept on this phone, but left out of your map and routes.',
      share: 'Share reports',
      shareHint:
        'Reports stay on this phone. To get them on everyone’s map, share them with whoever runs Evenway in your city. Photos, drafts and withdrawn reports are left out.',
      shareTitle: 'Evenway reports (GeoJSON)',
      shareFailed: 'Could not share your reports. Try again.',
    },
  },
  zh: {
    star: {
      add: '收藏',
      remove: '取消收藏',
      added: '已收藏',
      removed: '已取消收藏',
    },
    tab: {
      favorites: '收藏夹（{{itemCount}}）',
      reports: '我的上报（{{itemCount}}）',
    },
    delete: '删除',
    deleteItem: '删除{{name}}',
    deleted: '已删除{{name}}',
    undo: '撤销',
    restored: '已恢复{{name}}',
    favorites: {
      emptyTitle: '还没有收藏',
      emptyMessage: '点按地点或设施上的星标即可收藏，没有网络时也能查看。',
      explore: '去地图看看',
    },
    reports: {
      emptyTitle: '还没有上报',
      emptyMessage:
        '发现了地图上没有的坡道、电梯或卫生间？上报后，它会立即显示在你的地图上。',
      start: '开始上报',
      untitled: '未命名的上报',
      unsavedChanges: '有未保存的修改',
      unreadable: '部分上报无法读取',
      unreadableDetail: '它们仍保留在本机，但不会显示在地图上，也不影响路线。',
      share: '分享上报',
      shareHint:
        '上报只保存在本机。分享给你所在城市的坦途运营方，就有机会让所有人看到。照片、草稿和已撤回的上报不会被分享。',
      shareTitle: '坦途上报（GeoJSON）',
      shareFailed: '分享失败，请重试。',
    },
  },
});
