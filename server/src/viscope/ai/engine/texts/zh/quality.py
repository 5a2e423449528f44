"""Reliability, the validity of Stokes' law, and advice."""

TEXTS = {
    "problem.wall": "小球相对量筒太大。",
    "problem.inertia": "雷诺数太高。",
    "problem.tracking": "跟踪质量差。",
    "problem.mistypedDiameter": "很可能是直径输错了。",
    "problem.mistypedTemperature": "很可能是温度输错了。",
    "problem.mistypedDensity": "很可能是小球密度输错了。",
    "problem.uncertainty": "不确定度偏大。",
    "problem.unexplained": "原因不明的离群值。",
    "headline.best": "实验 {code} 最可靠。",
    "headline.sound": "这次实验看起来可靠。",
    "headline.allSound": "没有哪次实验明显有问题。",
    "headline.offReference": "跟踪正常，但结果偏离参考值。",
    "reliability.best": (
        "综合跟踪质量、与其他实验的一致性、系统偏差和不确定度，"
        "实验 {run} 在 {count} 次实验中排第一。"
    ),
    "reliability.worst": "在 {count} 次实验中，实验 {run} 最不可靠。",
    "reliability.doubtful": "请谨慎使用实验 {run}。",
    "reliability.sound": "实验 {run} 没有跟踪问题，也没有明显的系统偏差。",
    "reliability.agrees": "它与同种液体的其他实验一致。",
    "reliability.noPeers": "没有同种液体的其他实验可供核对。",
    "reliability.allSound": (
        "{count} 次实验都没有跟踪问题或明显的系统偏差，计入实验条件后彼此一致。综合不确定度与偏差，"
        "实验 {run} 排在最后。"
    ),
    "deviation.above": "全部修正后，实验 {run} 仍比有代表性的实验 {base} 高 {size}。",
    "deviation.below": "全部修正后，实验 {run} 仍比有代表性的实验 {base} 低 {size}。",
    "halfWidth": "其黏度的不确定度为 ±{half_width}（置信概率 95\u00a0%）。",
    "stokes.holds": "斯托克斯定律成立。",
    "stokes.roughly": "斯托克斯定律只是近似成立。",
    "stokes.all.wall": "斯托克斯定律不适用：小球相对量筒太大。",
    "stokes.all.inertia": "斯托克斯定律不适用：雷诺数太高。",
    "stokes.some.wall": "斯托克斯定律对部分实验不适用：小球相对量筒太大。",
    "stokes.some.inertia": "斯托克斯定律对部分实验不适用：雷诺数太高。",
    "stokes.count": (
        "{count} 次实验中，有 {valid_count} 次雷诺数小于 1 且小球直径不超过内径的五分之一。"
    ),
    "stokes.withinLimits": (
        "流动为层流，雷诺数最大为 {reynolds}（上限为 1），"
        "小球直径最多占量筒内径的 {ratio}（上限为 20\u00a0%）。"
    ),
    "stokes.runWithinLimits": (
        "实验 {run} 的流动为层流，雷诺数为 {reynolds}（上限为 1），"
        "小球直径占量筒内径的 {ratio}（上限为 20\u00a0%）。"
    ),
    "stokes.remainingBias": (
        "经拉登堡管壁修正后，实验 {run} 仍有 {bias} 的系统偏差，精确修正可以消除它。"
    ),
    "stokes.laminar": "此时流动仍是层流，但该定律还要求雷诺数远小于 1。",
    "action.temperature": "保持温度稳定。",
    "action.wall": "换用更小的球或更粗的量筒。",
    "action.inertia": "换用更小或更轻的球以降低雷诺数。",
    "action.tracking": "提高跟踪质量。",
    "action.mistypedDiameter": "重新测量小球直径。",
    "action.mistypedTemperature": "重新读取温度。",
    "action.mistypedDensity": "核对小球密度。",
    "action.liquidOffTable": "检查液体及其温度。",
    "action.unexplained": "重做那次离群的实验。",
    "action.none": "没有发现方法上的问题。",
    "advice.temperatureSpread": (
        "实验 {run} 的温度比实验 {base} 高 {step}，仅此一项就使黏度降低 {size}。"
        "如果不是有意改变温度，请等液温稳定，并在每次落球时读数。"
    ),
    "advice.tracking": "请使用均匀的照明、纯色背景和落球导管，并保持手机稳定。",
    "advice.noBudget": "打开实验 {run} 可查看各项不确定度分量。",
    "advice.repeat": "至少落球三次，以便检验离散程度。",
    "advice.bars": "条形图列出了最大的几项标准不确定度。",
    "source.ballDiameter": "小球直径",
    "source.cylinderDiameter": "量筒内径",
    "source.ballDensity": "小球密度",
    "source.liquidDensity": "液体密度",
    "source.velocityFit": "速度拟合",
    "source.velocityScale": "视频比例尺",
    "source.axisOffset": "偏离轴线",
    "remedy.ballDiameter": (
        "实验 {run} 最大的不确定度来自小球直径（{size}），建议用千分尺从几个方向测量。"
    ),
    "remedy.cylinderDiameter": (
        "实验 {run} 最大的不确定度来自量筒内径（{size}），建议用游标卡尺测量。"
    ),
    "remedy.ballDensity": (
        "实验 {run} 最大的不确定度来自小球密度（{size}），建议称量一批小球来确定密度。"
    ),
    "remedy.liquidDensity": "实验 {run} 最大的不确定度来自液体密度（{size}），建议用密度计测量。",
    "remedy.velocityFit": (
        "实验 {run} 最大的不确定度来自速度拟合（{size}），建议跟踪更长的一段下落过程。"
    ),
    "remedy.velocityScale": (
        "实验 {run} 最大的不确定度来自视频比例尺（{size}），建议让液柱充满画面，"
        "并用放大镜对准标尺。"
    ),
    "remedy.axisOffset": (
        "实验 {run} 最大的不确定度来自小球偏离轴线（{size}），建议使用落球导管或第二部手机。"
    ),
}
