import type { scene as english } from '../en/scene';

export const scene: typeof english = {
  summary: '量筒的三维视图，液柱高 {{liquidHeight}}',
  summaryWithBall: '量筒的三维视图，液柱高 {{liquidHeight}}。小球距底部 {{ballHeight}}。',
  phone: '手机',
  measured: '实测',
  layers: { axes: '坐标轴', phones: '手机轨迹', scan: '扫描网格' },
  controls: {
    turnLeft: '视角左移',
    turnRight: '视角右移',
    raise: '抬高视角',
    lower: '降低视角',
    show: '显示视角控件',
    hide: '隐藏视角控件',
    zoomIn: '放大',
    zoomOut: '缩小',
    reset: '重置视角',
  },
};
