import type { home as english } from '../en/home';

export const home: typeof english = {
  actions: { newRun: '新建真实实验', newSimulation: '新建模拟', joinRoom: '加入房间' },
  noArSupport: '真实实验需要支持 AR 的手机。本机可以使用模拟和档案。',
  empty: { title: '还没有实验', message: '先用模拟预览下落过程，或摆好量筒，记录一次真实实验。' },
  repeatDrop: { title: '再投一球', calibrated: '标定仍有效', needsCalibration: '需先标定' },
  recentRuns: '最近的实验',
  recentSimulations: '最近的模拟',
};
