import type { streaming as english } from '../en/streaming';

export const streaming: typeof english = {
  pairing: {
    title: '3D 工作站',
    purposeTitle: '在大屏幕上观看落球',
    purpose: '在实验室电脑或投影仪上实时显示和回放。无需账号，也无需互联网。',
    instructions: '在工作站上选择“配对手机”，然后扫描二维码或输入地址。',
    address: '局域网工作站地址',
    addressHint: '请包含 #pair= 之后的部分',
    submit: '测试并配对',
    otherCode: '这不是 Viscope 工作站的二维码。',
    problems: {
      invalid: '请输入工作站显示的完整地址，从 http 到最后一个字符。',
      insecure: '在专用网络之外，地址必须以 https 开头。',
      unreachable: '需要网络连接。请检查地址，并确认手机与工作站在同一网络中。',
      revoked: '此地址已被撤销或输入有误。请使用工作站当前显示的地址。',
    },
    pairedWith: '已配对',
    test: '测试连接',
    testing: '正在测试…',
    replace: '使用其他地址',
    remove: {
      title: '移除地址',
      question: '要移除工作站地址吗？',
      message: '这部手机将不再向它传输画面。你的实验不受影响。',
      confirm: '移除',
    },
  },
  statuses: {
    connected: { title: '已连接', message: '打开采集页面时，工作站会显示你的相机画面和落球过程。' },
    closed: { title: '需要网络连接', message: '工作站未打开。请在电脑上打开它的页面后重试。' },
    unreachable: { title: '需要网络连接', message: '无法连接工作站。请确认手机与它在同一网络中。' },
    revoked: { title: '地址已撤销', message: '工作站不再接受此地址。请扫描新的二维码。' },
  },
  pill: {
    label: '3D 工作站：{{status}}',
    connected: '正在传输',
    closed: '需要网络连接',
    unreachable: '需要网络连接',
    revoked: '地址已撤销',
  },
  send: {
    title: '发送到 3D 工作站',
    notPaired: '请先与工作站配对',
    stages: { track: '正在发送实验…', video: '正在发送视频…' },
    pairAgain: '重新配对',
    done: '实验已发送到工作站',
  },
};
