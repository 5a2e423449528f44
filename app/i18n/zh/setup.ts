import type { setup as english } from '../en/setup';

export const setup: typeof english = {
  title: '实验设置',
  openGuide: '如何布置实验台',
  calibrate: '扫描并标定',
  recalibrate: '重新标定',
  continue: '开始采集',
  enterValues: '请先填写测得的数值。',
  fixErrors: '请先更正标出的数值：{{error}}',
  liquid: {
    custom: '自定义数值',
    unknown: '未知液体',
    name: '名称（选填）',
    viscosity: '预期黏度',
    refTemp: '参考温度',
    tempCoeff: '阿伦尼乌斯系数 B（选填）',
    tempCoeffHint: '表示液体随温度升高而变稀的快慢，不影响测量结果。',
    refractiveIndexHint: '不确定时填 1.47。',
    temperatureHint: '请在落球前读取液体内的温度。',
    temperatureHintWithDensity: '请读取液体内的温度。该温度下的密度：{{density}}。',
  },
  ball: {
    material: '小球材质',
    custom: '输入密度',
    weighed: '称量小球',
    mass: '单个小球的质量',
    massHint: '一次称十个再除以十，密度会自动算出。',
  },
  cylinder: { title: '量筒', heightHint: '用直尺从筒内底面量到液面。它决定标尺：这里差 1 %，结果就差 1 %。' },
  forecast: {
    title: '预计下落约 {{seconds}} 秒',
    advice: '紧贴液面沿轴线释放小球，最好借助导管。',
    tooFast: '下落太快，难以跟踪。请换用更小或更轻的小球。',
  },
};
