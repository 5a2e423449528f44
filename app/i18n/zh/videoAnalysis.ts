import type { videoAnalysis as english } from '../en/videoAnalysis';

export const videoAnalysis: typeof english = {
  pick: {
    title: '分析视频文件',
    message: '把落球视频拖到这里，任何相机拍摄的都可以。',
    release: '松开即可打开',
    reading: '正在读取文件…',
    button: '选择视频',
    limits: '支持 MP4、MOV、WebM 和 MKV，最大 {{size}}、{{frameCount, number}} 帧。',
  },
  fixedCamera: { title: '相机必须固定', message: '请用三脚架或支架拍摄。手持拍摄会得出错误的速度。' },
  summary: '{{width}} × {{height}} · {{frameRate}} 帧/秒 · {{duration}}',
  close: { label: '关闭视频', question: '要关闭此视频吗？', message: '标记和未保存的结果将会丢失。' },
  frame: '视频画面',
  decoding: '正在解码画面',
  truncated: {
    title: '此文件不完整',
    message: '缺少最后 {{missingDuration}}。如果剩余部分没有完整的下落过程，请从相机重新复制。',
  },
  position: '用于标记的画面',
  marks: {
    title: '标记量筒',
    help: '在画面中点击或拖动。方向键可将聚焦的标记移动 1 像素，按住 Shift 移动 10 像素。',
    handle: '{{name}}，位于 {{x}}, {{y}}',
    loupe: '所选标记的放大图',
    x: '距左边',
    y: '距上边',
    names: { topPixel: '液面', bottomPixel: '液柱底部', leftWallPixel: '左壁', rightWallPixel: '右壁' },
    hints: {
      topPixel:
        '液面靠近相机的边缘。如果液柱没有完整入镜，可在近侧筒壁上标记两点，并把它们的距离填为液柱高度。',
      bottomPixel: '液柱底部靠近相机的边缘。',
      leftWallPixel: '玻璃的外边缘，大约在一半高度处。',
      rightWallPixel: '玻璃的外边缘，与左侧标记等高。',
    },
  },
  camera: {
    title: '相机',
    distance: '到量筒的距离',
    distanceHint: '从镜头到量筒中心的水平距离',
    height: '镜头高度',
    heightHint: '从台面算起',
    speed: '视频速度',
    realTime: '正常速度',
    slowedDown: '慢动作',
    captureRate: '拍摄帧率',
    captureRateHint:
      '拍摄时的帧率，例如 240。此文件以 {{frameRate}} 帧/秒播放，整个下落过程的放慢倍数必须相同。',
    outOfRange: '请输入 {{min}} 到 {{max}} 之间的数',
  },
  blockers: {
    unplacedMarks: '请先放置全部四个标记。',
    invalidFields: '请先填写或更正各项数值。',
    handlesReversed: '液面标记必须在底部标记的上方。',
    wallsReversed: '左壁标记必须在右壁标记的左侧。',
    cameraInsideTube: '到量筒的距离必须大于量筒半径。',
    implausibleCamera: '普通镜头不会拍出这样的标记位置。请检查距离、镜头高度和液柱高度。',
  },
  diameterMismatch: '按你的标记，量筒宽 {{measured}}，与内径不符。请检查标记和液柱高度。',
  analyse: '分析',
  analysing: '正在跟踪小球…',
  save: '保存到档案',
  saving: '正在保存实验和视频…',
  saved: '实验已保存到档案',
  noBall: { title: '未找到下落的小球', message: '请检查标记、小球直径和液柱高度，然后重新分析。' },
  cameraMoved: {
    title: '相机发生了移动',
    message:
      '量筒在视频中至少偏移了 {{shift}} 像素，因此无法测量速度。请用三脚架重新拍摄，或在应用中录制，应用会跟踪手机的移动。',
  },
  cameraDrifted: {
    title: '相机有轻微移动',
    message: '下落过程中量筒偏移了 {{shift}} 像素。结果的误差可能大于给出的不确定度。',
  },
  problems: {
    unsupportedBrowser: {
      title: '此浏览器无法解码视频',
      message: '它不支持 WebCodecs。请使用较新的 Chrome、Edge、Firefox 或 Safari。',
    },
    unsupportedCodec: {
      title: '此浏览器无法解码 {{codec}}',
      message: '请把视频转换为 H.264，或换一个浏览器。',
    },
    unknownFormat: { title: '这不是可读取的视频文件', message: '请选择 MP4、MOV、WebM 或 MKV 文件。' },
    noVideoTrack: { title: '此文件没有视频', message: '它只有声音。请选择带画面的文件。' },
    incomplete: { title: '此文件不完整', message: '文件缺少帧索引，无法读取任何画面。请从相机重新复制。' },
    tooLarge: { title: '视频太大', message: '请剪辑到落球的片段后重试。' },
    damaged: { title: '无法解码视频', message: '文件可能已损坏。请从相机重新复制。' },
    workerFailed: { title: '视频解码器未能启动', message: '请检查与服务器的连接，然后重试。' },
  },
};
