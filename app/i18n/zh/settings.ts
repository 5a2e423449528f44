import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  account: {
    title: '账号',
    addName: '填写姓名',
    server: '服务器',
    localData: '待认领的内容',
    localDataHint: '保存在本机，不属于任何账号。如果是你的，可加入账号。',
  },
  localOnly: {
    title: '你尚未登录',
    message: '实验记录只保存在本机。登录后可以备份并加入房间。',
    signIn: '登录',
  },
  lab: {
    title: '实验室',
    guide: '实验准备指南',
    workstation: '3D 工作站',
    notPaired: '未配对',
    manage: '学校、班级和任务',
    needsAccount: '登录后可管理班级',
  },
  display: {
    title: '单位与显示',
    viscosityUnit: '黏度单位',
    lengthUnit: '长度单位',
    language: '语言',
    languages: { system: '跟随系统', en: 'English', zh: '简体中文' },
    theme: '主题',
    themes: { system: '跟随系统', light: '浅色', dark: '深色' },
  },
  storage: {
    title: '存储',
    phone: '本机占用',
    phoneUsage: '已用 {{used}} · 剩余 {{free}}',
    account: '账号占用',
    mediaQuota: '视频：{{used}} / {{quota}}',
    dataQuota: '结果：{{used}} / {{quota}}',
    failed: '{{cause}}，点按重试。',
    videoUpload: '上传视频',
    policies: { always: '始终', wifi: '仅 Wi-Fi', manual: '手动' },
    removeVideos: '移除已同步的视频',
    removable: '可释放 {{size}}',
    nothingRemovable: '本机没有已同步的视频',
    removeVideosTitle: '移除已同步的视频？',
    removeVideosMessage: '将释放 {{size}}。视频仍保存在账号中，联网即可播放。尚未上传的视频会保留。',
    remove: '移除',
    freed: '已释放 {{size}}',
  },
  export: { action: '导出我的数据', hint: '账号中的全部内容，打包为 ZIP 文件' },
  signOut: {
    action: '退出登录',
    title: '退出登录？',
    message: '实验记录仍保存在你的账号中，使用本机的其他人看不到。',
    pending_one:
      '有 {{count}} 次实验尚未上传完。它会保留在本机且对他人隐藏，再次以 {{email}} 登录后继续上传。',
    pending_other:
      '有 {{count}} 次实验尚未上传完。它们会保留在本机且对他人隐藏，再次以 {{email}} 登录后继续上传。',
  },
  deletion: {
    action: '删除账号',
    hint: '永久移除你的数据',
    title: '删除你的账号？',
    message:
      '{{email}} 的实验、视频、预设和模拟将从服务器和本机删除。已被老师通过的实验会匿名保留在房间中。此操作无法撤销。',
    confirm: '永久删除',
    lastAdmin: {
      title: '请先移交班级',
      message:
        '你是某个学校或班级的唯一管理员，且其中还有其他成员。请先将另一名成员设为管理员，再删除账号。目前未删除任何内容。',
      confirm: '管理班级',
    },
  },
};
