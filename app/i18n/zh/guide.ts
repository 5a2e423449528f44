import type { guide as english } from '../en/guide';

export const guide: typeof english = {
  title: '布置实验台',
  subtitle: '做好测量的五个要点',
  offer: { title: '第一次做这个实验？', action: '查看指南' },
  start: '开始设置',
  distanceLabel: '30–40 厘米',
  topics: {
    backdrop: {
      title: '使用纯色背景',
      text: '深色小球后面放白纸，浅色小球后面放深色卡纸。光线要均匀，避免反光。',
    },
    distance: {
      title: '在 30–40 厘米处拍摄',
      text: '竖持手机，与液柱中部齐平，让整个液柱和底座都在画面内。有支架更好，手持稳定也可以。',
    },
    height: { title: '测量液柱高度', text: '用直尺从筒内底面量到液面。Viscope 以这个长度作为标尺。' },
    temperature: {
      title: '读取温度',
      text: '每次落球前都要测量液体内的温度。温度每差一度，甘油或蓖麻油的黏度就变化 8 % 到 9 %。',
    },
    axis: {
      title: '沿轴线落球',
      text: '在液面中心的正上方释放小球，最好借助漏斗等落球导管。靠近筒壁时小球会落得偏慢。',
    },
  },
};
