import type { account as english } from '../en/account';

export const account: typeof english = {
  tagline: '放下小球，测出黏度。\n计时交给手机。',
  email: {
    label: '邮箱',
    placeholder: 'you@school.edu',
    invalid: '请输入完整的邮箱地址',
    send: '发送验证码',
  },
  server: {
    label: '服务器地址',
    placeholder: 'viscope.university.edu',
    hint: '可向老师或学校的信息部门索取。',
    change: '使用学校的服务器',
    invalid: '请输入服务器地址，例如 viscope.university.edu',
    insecure: '为保护账号安全，地址必须以 https:// 开头',
    notViscope: '该地址上没有 Viscope 服务器',
  },
  localOnly: { action: '不登录，直接使用', hint: '登录前，实验记录只保存在本机。' },
  code: {
    title: '请查收邮件',
    message: '验证码已发送至 {{email}}，10 分钟内有效。',
    label: '6 位验证码',
    incomplete: '请输入完整的 6 位数字',
    wrong: '验证码不正确或已过期',
    invalidated: { title: '尝试次数过多', message: '为保护账号安全，此验证码已失效。' },
    verify: '登录',
    resend: '重新发送验证码',
    resendIn: '{{seconds}} 秒后可重新发送',
    resent: '新的验证码已发出',
  },
  displayName: {
    title: '怎么称呼你？',
    screenTitle: '修改姓名',
    message: '老师和同组同学会在你的实验旁看到这个名字。',
    label: '你的姓名',
    required: '请输入姓名',
    continue: '继续',
  },
  adoption: {
    runsTitle_one: '将 {{count}} 次实验加入你的账号？',
    runsTitle_other: '将 {{count}} 次实验加入你的账号？',
    otherTitle: '将已保存的内容加入你的账号？',
    message:
      '本机有不属于任何账号的实验、预设或模拟。如果是你的，可以加入 {{email}}；否则它们会留在本机，等待所有者认领。',
    confirm: '加入我的账号',
    decline: '暂不',
  },
};
