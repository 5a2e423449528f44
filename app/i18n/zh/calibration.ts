import type { calibration as english } from '../en/calibration';

export const calibration: typeof english = {
  progress: '第 {{step}} 步，共 {{total}} 步',
  quality: '标定质量',
  depth: '深度',
  baseNotTracked: '手机暂时找不到底座。请对准量筒，保持不动后重试。',
  advice: {
    improveTracking: {
      label: '请再扫描一会儿',
      detail: '设定标尺时跟踪不稳定。请增加光照、缓慢移动，然后重新设定。',
    },
    checkScale: {
      label: '请检查标尺',
      detail: '标记点与到底座的距离不一致。请检查两者，并确认液柱高度为 {{height}}。',
    },
    moveCloser: { label: '请靠近一些', detail: '小球在画面中会太小。请靠近一些，再从该位置设定标尺。' },
    showWholeColumn: {
      label: '请拍到整个液柱',
      detail: '部分液柱位于画面边缘或之外。请后退一些，再从该位置设定标尺。',
    },
  },
  scan: {
    title: '扫描台面',
    hint: '将手机对准量筒周围的台面，缓慢地左右移动。',
    found: '已找到台面。请在 30–40 厘米处拍到整个量筒。',
    searching: '正在寻找台面…',
    mesh: '网格',
  },
  base: {
    title: '点按底座中心',
    hint: '点按量筒轴线与台面的交点，或将准星对准该处。',
    placed: '虚线应沿量筒中轴向上。再次点按可调整位置。',
    missed: '该点不在台面上。请点按更低的位置，或返回再扫描一会儿。',
    notTracking: '手机尚未跟踪到台面。请缓慢移动手机后再点按。',
    lost: '相机被中断，底座位置已丢失。请重新点按。',
    useCrosshair: '使用准星位置',
    clear: '清除',
  },
  direction: {
    title: '拖动方向线',
    hint: '让它指向台面上不会移动的物体，也可用箭头按钮转动。',
    turnLeft: '逆时针转动方向线',
    turnRight: '顺时针转动方向线',
  },
  scale: {
    title: '设定标尺',
    check: '请确认两个标记点分别位于液面和筒底的近侧边缘，两者的实际距离应为 {{height}}。',
    place: '请将两个标记点拖到液面和筒底的近侧边缘，相距 {{height}}。',
    inverted: '液面标记点必须高于筒底标记点。',
    frameHint: '让整个液柱都在画面内，并保持不动。',
    freeze: '定格画面',
    retake: '重拍',
    frozenFrame: '量筒的定格画面',
    handles: { topPixel: '液面标记点', bottomPixel: '筒底标记点' },
    nudge: { up: '上移标记点', down: '下移标记点', left: '左移标记点', right: '右移标记点' },
  },
  replace: { title: '替换共享锚点？', message: '房间内的其他手机都需要重新对齐。', confirm: '替换' },
  propose: {
    title: '请求主持人替换锚点？',
    message: '房间已有共享锚点。主持人批准后，你就可以使用这个锚点录制。',
    confirm: '请求主持人',
  },
  reference: {
    title: '拍摄参考图像',
    hint: '让量筒及其周围的台面都在画面内。任何手机都能凭这张图找回此位置。',
    capture: '拍摄图像',
    failed: '标定未保存。{{cause}}',
  },
};
