import type { roomCapture as english } from '../en/roomCapture';

export const roomCapture: typeof english = {
  room: {
    recordSolo: '单独记录，稍后提交',
    resume: '恢复房间',
    align: '对齐本机',
    share: '共享给房间',
    newAnchor: '设置新的共享锚点',
    reconnecting: { title: '正在重新连接', message: '房间实验需要网络连接。单独记录可沿用同一标定。' },
    paused: {
      title: '房间已暂停',
      message: '主持人回来之前无法开始实验。',
      forHost: '恢复房间之前无法开始实验。',
    },
    closed: { title: '房间已关闭', message: '只有主持人可以重新开放。' },
    noAnchor: { title: '该标定尚未共享', message: '第一次实验前，房间需要以它作为锚点。' },
    notAligned: { title: '本机尚未对齐', message: '房间的共享锚点与本机当前的锚点不一致。' },
    proposed: { title: '等待主持人', message: '主持人批准后，你的标定将成为共享锚点。' },
  },
  follow: {
    waiting: '请让量筒保持在画面内，本机将跟踪下一次落球。',
    following: '正在跟踪 {{name}} 的落球。',
    pill: '第二视角',
    saved: '正在将你的视角添加到该实验。',
    missed: '本机未能充分跟踪到小球，无法添加视角。',
    failed: '你的视角未能保存。',
  },
  watch: {
    subtitle: '实时观看',
    emptyTitle: '等待下一次落球',
    emptyMessage: '有人开始实验后，这里会立即显示小球的轨迹和速度。',
    follow: '用本机相机跟踪',
    noAnchor: '房间设置共享锚点后，你就可以添加自己的视角。',
    reconnecting: '连接恢复后将继续实时显示。',
    openRun: '查看结果',
    points: '点数',
    heightAxis: '高度 ({{unit}})',
    chartSummary: '小球高度随时间变化的实时曲线。',
  },
};
