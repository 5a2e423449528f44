import type { archive as english } from '../en/archive';

export const archive: typeof english = {
  sections: { label: '实验类型', runs: '实验', simulations: '模拟' },
  import: '导入',
  search: { label: '搜索实验', placeholder: '液体、编号或备注' },
  roomRuns: '所有成员',
  storedRunsOnly: '仅显示本机保存的实验，可能不完整。',
  filters: {
    title: '筛选',
    active: '筛选 · {{filterCount}}',
    any: '不限',
    state: '状态',
    room: '房间',
    solo: '个人实验',
    date: '日期',
    from: '开始',
    to: '结束',
    unnamedLiquid: '未命名的液体',
    unnamedRoom: '尚未同步的房间',
    periods: { any: '不限', today: '今天', week: '最近 7 天', month: '最近 30 天', custom: '选择日期' },
  },
  sorts: {
    title: '排序方式',
    newest: '最新',
    oldest: '最早',
    viscosityHigh: '黏度最高',
    viscosityLow: '黏度最低',
  },
  selection: {
    start: '选择',
    all: '全选（{{runCount}}）',
    hint: '请至少选择 2 次实验。',
    analyse: '作为系列分析',
    analyseCount: '将 {{runCount}} 次实验作为系列分析',
  },
  emptyRuns: {
    title: '还没有实验记录',
    message: '从首页开始实验，或导入已有的数据。',
    import: '导入文件',
  },
  noMatches: { title: '没有匹配的实验', message: '换个关键词，或减少筛选条件。', clear: '显示全部实验' },
  emptySimulations: {
    title: '还没有保存的模拟',
    message: '上课前先试试不同的液体和小球，再把想保留的存下来。',
  },
  deleteSimulation: { label: '删除{{name}}', title: '删除这个模拟？', message: '“{{name}}”将从档案中移除。' },
};
