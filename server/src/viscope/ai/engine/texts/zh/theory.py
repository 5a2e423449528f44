"""Effects of the parameters, and definitions."""

TEXTS = {
    "effect.temperature.speed": "温度越高，下落越快。",
    "effect.temperature.viscosity": "温度越高，黏度越低。",
    "effect.temperature.reynolds": "温度升高，雷诺数显著增大。",
    "effect.ballDiameter.speed": "小球越大，下落越快。",
    "effect.ballDiameter.viscosity": "黏度本身不变，但大球测得的值偏高。",
    "effect.ballDiameter.reynolds": "直径增大，雷诺数显著增大。",
    "effect.ballDensity.speed": "小球密度越大，下落越快。",
    "effect.ballDensity.viscosity": "只要小球下落不过快，测得的黏度就不变。",
    "effect.ballDensity.reynolds": "小球密度越大，雷诺数越大。",
    "effect.cylinderDiameter.speed": "量筒越细，下落越慢。",
    "effect.cylinderDiameter.viscosity": "黏度本身不变，但细量筒测得的值偏高。",
    "effect.cylinderDiameter.reynolds": "量筒越细，雷诺数越小。",
    "effect.liquidHeight.speed": "液柱高度不改变收尾速度。",
    "effect.liquidHeight.viscosity": "液柱高度不改变黏度。",
    "effect.liquidHeight.reynolds": "液柱高度不改变雷诺数。",
    "effect.liquid.speed": "液体越黏，下落越慢。",
    "effect.liquid.viscosity": "每种液体有各自的黏度。",
    "effect.liquid.reynolds": "黏度增大，雷诺数显著减小。",
    "law.temperature.viscosity": "温度升高时，液体分子更容易相互滑动，黏度近似按指数规律下降。",
    "law.temperature.speed": "温度升高时黏度近似按指数规律下降，而收尾速度与黏度成反比。",
    "law.temperature.reynolds": (
        "升温使黏度下降，小球也随之变快；两者都使 Re = ρvd/η 增大，因此雷诺数与黏度的平方成反比。"
    ),
    "law.ballDiameter.speed": (
        "重力与直径的立方成正比，黏性阻力只与直径成正比，所以收尾速度与直径的平方成正比。"
        "靠近管壁或雷诺数较大时，增长会变慢。"
    ),
    "law.ballDiameter.viscosity": (
        "黏度是液体的性质，与小球无关。但大球受到的管壁和惯性附加阻力，"
        "超出了拉登堡修正所计入的部分。"
    ),
    "law.ballDiameter.reynolds": (
        "速度与直径的平方成正比，所以 Re = ρvd/η 与直径的立方成正比；靠近管壁或雷诺数大于 1 时，"
        "增长会变慢。"
    ),
    "law.ballDensity.speed": (
        "使小球下落的是重力与浮力之差，所以收尾速度与小球和液体的密度差成正比。"
    ),
    "law.ballDensity.viscosity": (
        "公式已计入小球密度。但密度越大下落越快，雷诺数接近 1 时，惯性就会使结果偏高。"
    ),
    "law.ballDensity.reynolds": "雷诺数与速度成正比，因而也与小球和液体的密度差成正比。",
    "law.cylinderDiameter.speed": (
        "液体要从小球与管壁之间回流，因而产生附加阻力。按拉登堡的估计，"
        "速度要除以 1 + 2.4\u00a0d/D。"
    ),
    "law.cylinderDiameter.viscosity": (
        "管壁会带来附加阻力。拉登堡修正能消除其中的大部分，"
        "但小球直径超过内径的约十分之一后就不够了。"
    ),
    "law.cylinderDiameter.reynolds": "管壁越近，小球越慢，而雷诺数与速度成正比。",
    "law.liquidHeight.speed": (
        "远离液面和筒底时，速度只由受力平衡决定。液柱越高，只是可测的匀速段越长。"
    ),
    "law.liquidHeight.viscosity": (
        "液柱越高，只是可测的匀速段越长。但液柱高度决定视频的比例尺，它的误差会直接传递到结果中。"
    ),
    "law.liquidHeight.reynolds": "雷诺数取决于小球、液体和收尾速度，这些都与液柱高度无关。",
    "law.liquid.speed": "黏性阻力与黏度成正比，所以黏度加倍，收尾速度减半。",
    "law.liquid.viscosity": (
        "温度每变化一度，黏度就会变化百分之几，因此只能在相同温度下比较不同液体。"
    ),
    "law.liquid.reynolds": (
        "黏度增大，小球也随之变慢；两者都使 Re = ρvd/η 减小，因此雷诺数与黏度的平方成反比。"
    ),
    "trend": (
        "在 {count} 次可比的实验中，"
        "{quantity}从 {first_value} 时的 {first_result}（实验 {first}）"
        "变为 {last_value} 时的 {last_result}（实验 {last}）。"
    ),
    "trend.perDegree": "即每升温一度变化 {rate}。",
    "trend.power": "按幂律拟合得到的指数为 {exponent}，斯托克斯定律给出的是 {expected}。",
    "trend.corrected": "全部修正后的变化为 {change}。",
    "trend.missing": "档案中还看不出这一趋势：需要两次只有{parameter}不同的实验。",
    "measured.speed": "速度",
    "measured.viscosity": "测得的黏度",
    "measured.reynolds": "雷诺数",
    "definition.viscosity.headline": "黏度是液体抵抗流动的能力。",
    "definition.viscosity.detail": (
        "它等于切应力与切变速率之比。黏度越大，小球下落越慢，本实验正是据此测量黏度。"
    ),
    "definition.viscosity.example": "实验 {run} 测得 {value}。",
    "definition.speed.headline": "收尾速度是小球受力平衡时的速度。",
    "definition.speed.detail": (
        "小球加速时阻力随之增大，直到阻力与浮力之和等于重力，此后小球匀速下落。"
    ),
    "definition.speed.example": "实验 {run} 的收尾速度为 {value}。",
    "definition.reynolds.headline": "雷诺数是惯性力与黏性力之比。",
    "definition.reynolds.detail": (
        "Re = ρvd/η，其中 ρ、η 是液体的密度和黏度，v、d 是小球的速度和直径。"
        "斯托克斯定律要求它远小于 1。"
    ),
    "definition.reynolds.example": "实验 {run} 的雷诺数为 {value}。",
    "definition.stokes.headline": "斯托克斯定律给出缓慢运动的小球所受的阻力。",
    "definition.stokes.detail": (
        "阻力 F = 3πηdv。令它等于重力与浮力之差，就能由收尾速度求出黏度。该定律要求雷诺数远小于 1，"
        "且小球远离管壁。"
    ),
    "definition.stokes.example": "实验 {run} 的雷诺数为 {value}。",
    "definition.wallCorrection.headline": "管壁修正用来扣除量筒对小球的减速作用。",
    "definition.wallCorrection.detail": (
        "测得的速度乘以拉登堡因子 k = 1 + 2.4\u00a0d/D，即为没有管壁时的速度。"
        "小球直径超过内径的约十分之一后，这一修正就不够了。"
    ),
    "definition.wallCorrection.example": "实验 {run} 的 k 为 {value}。",
    "definition.exactCorrection.headline": "精确修正同时计入管壁和惯性的影响。",
    "definition.exactCorrection.detail": (
        "它按该次实验的 d/D 和雷诺数，用纳维–斯托克斯方程算出的阻力因子代替拉登堡因子。"
    ),
    "definition.exactCorrection.example": "实验 {run} 经精确修正后为 {value}。",
    "definition.uncertainty.headline": "不确定度表示结果可能偏离真值多少。",
    "definition.uncertainty.detail": (
        "它由直径、密度和速度的不确定度合成，给出置信概率为 95\u00a0% 的区间，"
        "不包括输入错误和公式本身的系统偏差。"
    ),
    "definition.uncertainty.example": "实验 {run} 的不确定度为 ±{value}。",
}
