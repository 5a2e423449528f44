"""Stored results, and the causes of differences between runs or from a reference."""

TEXTS = {
    "result.headline.viscosity": "黏度为 {value}。",
    "result.range.viscosity": "黏度在 {low} 到 {high} 之间。",
    "result.mean.viscosity": "黏度的平均值为 {value}。",
    "result.headline.speed": "收尾速度为 {value}。",
    "result.range.speed": "收尾速度在 {low} 到 {high} 之间。",
    "result.mean.speed": "收尾速度的平均值为 {value}。",
    "result.headline.reynolds": "雷诺数为 {value}。",
    "result.range.reynolds": "雷诺数在 {low} 到 {high} 之间。",
    "result.mean.reynolds": "雷诺数的平均值为 {value}。",
    "result.headline.parameter": "{name}为 {value}。",
    "result.range.parameter": "{name}在 {low} 到 {high} 之间。",
    "result.entered": "这是实验 {run} 填写的数值。",
    "result.headline.owner": "回答中不显示姓名。",
    "result.owner": "打开实验 {run} 即可查看记录人。",
    "result.conditions": "实验 {run} 的温度为 {temperature}，小球直径为 {diameter}。",
    "result.values": "小球以 {speed} 匀速下落，由此得到黏度 {viscosity}，雷诺数 {reynolds}。",
    "result.equal": "{count} 次实验的结果在所示位数内相同。",
    "result.extremes": "在 {count} 次实验中，实验 {lowest} 最低，实验 {highest} 最高。",
    "result.scatter": (
        "这是{liquid}在约 {temperature} 下 {count} 次实验的平均，相对标准偏差为 {deviation}。"
    ),
    "result.excluded": "另有 {count} 次实验已被驳回或条件不同，未计入。",
    "result.noRepeats": "求平均值需要至少两次条件相同且未被驳回的实验。",
    "result.truncated": "条形图只显示最近 {count} 次。",
    "headline.temperature": "主要原因是温度。",
    "headline.wall": "主要原因是管壁效应。",
    "headline.inertia": "主要原因是惯性：雷诺数偏高。",
    "headline.liquid": "主要原因是液体不同。",
    "headline.ballSize": "主要原因是小球大小不同。",
    "headline.ballDensity": "主要原因是小球密度不同。",
    "headline.tracking": "主要原因是跟踪质量差。",
    "headline.mistypedDiameter": "很可能是直径输错了。",
    "headline.mistypedTemperature": "很可能是温度输错了。",
    "headline.mistypedDensity": "很可能是小球密度输错了。",
    "headline.liquidOffTable": "问题很可能出在液体本身或其温度。",
    "headline.unexplained": "差异确实存在，但现有记录无法解释。",
    "headline.none": "没有显著差异。",
    "headline.noReference": "没有可比较的参考值。",
    "headline.agrees": "与参考值相符。",
    "total.more": "实验 {run} 的结果比实验 {base} 高 {size}。",
    "total.less": "实验 {run} 的结果比实验 {base} 低 {size}。",
    "total.values": "实验 {run} 的结果是 {value}，实验 {base} 是 {base_value}。",
    "extremes": "这已是 {count} 次实验中相差最大的两次。",
    "subject.run": "实验 {run} 的",
    "subject.pronoun": "前者的",
    "temperature.warmer": "{subject}温度高 {step}，而{liquid}每升温一度，黏度约下降 {rate}。",
    "temperature.colder": "{subject}温度低 {step}，而{liquid}每升温一度，黏度约下降 {rate}。",
    "temperature.unquantified": (
        "温度较高的一次黏度较低，符合预期；但这种液体没有温度数据，无法核对这 {residual} 的差异。"
    ),
    "temperature.equivalent": "温度只要差 {step} 就足以造成这一差异。",
    "differentLiquids": "两次实验用的液体不同，由此带来 {change} 的差异。",
    "withinUncertainty.residual": "其余差异在 ±{tolerance} 的不确定度范围内。",
    "withinUncertainty.total": "这一差异在 ±{tolerance} 的不确定度范围内。",
    "unexplained": (
        "扣除温度、管壁和惯性后，剩余差异仍大于不确定度。请检查温度计、"
        "标尺位置以及小球上是否有气泡。"
    ),
    "alsoCheck": "也请检查实验 {run}：全部修正后它仍偏离其他实验 {residual}。",
    "otherLiquidsLeftOut": "其他液体的实验未计入。",
    "mistyped.diameter": (
        "实验 {run} 记录的直径是 {typed}，但下落速度相当于约 {implied} 的小球。"
        "计算结果与直径的平方成正比，请用千分尺核对。"
    ),
    "mistyped.alternatives": "如果直径无误，请检查小球材料、液体种类和液柱高度。",
    "mistyped.temperature": "实验 {run} 记录的温度是 {typed}，但小球的下落速度对应 {implied}。",
    "mistyped.density": "实验 {run} 记录的密度是 {typed}，但下落速度对应 {implied} 的小球。",
    "drag.wall": (
        "实验 {run} 的小球直径为 {diameter}，占量筒内径的 {ratio}，"
        "管壁带来的附加阻力超出了拉登堡修正所计入的部分。"
    ),
    "drag.inertia": (
        "实验 {run} 的雷诺数为 {reynolds}，液体的惯性带来了附加阻力，"
        "而斯托克斯公式把它全部算作黏性阻力。"
    ),
    "drag.bias": "这使结果偏高 {bias}；精确修正后为 {corrected}。",
    "drag.alreadyCorrected": "所显示的结果已对此作了精确修正。",
    "drag.outsideTable": "这已超出精确修正的适用范围，只能判断结果偏高，无法给出具体数值。",
    "tracking": "实验 {run} 的速度不可靠：{problems}。",
    "tracking.windowNotSteady": "所选区间内不是匀速",
    "tracking.speedDrift": "下落过程中速度漂移",
    "tracking.ballOffAxis": "小球明显偏离量筒轴线",
    "tracking.lostOnce": "小球跟丢了一次",
    "tracking.lostRepeatedly": "小球跟丢了 {value} 次",
    "tracking.scatter": "数据点偏离拟合直线约 {value}",
    "tracking.manual": "下落时间由手动计时得到",
    "tracking.fewPoints": "只有 {value} 个点参与拟合",
    "tracking.looseFit": "拟合速度的不确定度达 {value}",
    "tracking.lostTwice": "小球跟丢了两次",
    "speed.total": "小球在实验 {run} 中的速度是 {speed}，在实验 {base} 中是 {base_speed}。",
    "speed.ballSize": "速度与直径的平方成正比，这一项使速度变为 {factor} 倍。",
    "speed.ballDensity": "速度与小球和液体的密度差成正比，这一项使速度变为 {factor} 倍。",
    "speed.wall": "管壁与惯性的附加阻力使速度变为 {factor} 倍。",
    "speed.temperature": "温度越高，黏度越低，温差使速度变为 {factor} 倍。",
    "speed.liquid": "两种液体的黏度不同，使速度变为 {factor} 倍。",
    "reference.missing": "实验 {run} 所用液体的黏度未知。请打开该实验并导入参考文件。",
    "reference.attached": "实验 {run} 的结果是 {value}，其参考值是 {reference}（{change}）。",
    "reference.liquidData": (
        "实验 {run} 测得 {value}，而{liquid}在 {temperature} 时应为 {reference}（{change}）。"
    ),
    "reference.temperature": "参考值对应 {nominal} 的液体，而实验温度是 {actual}。",
    "reference.thinner": (
        "精确修正后仍差 {residual}。液体的实际温度可能高于记录值，也可能已被稀释，"
        "例如甘油会吸收空气中的水分。"
    ),
    "reference.thicker": (
        "精确修正后仍差 {residual}。液体的实际温度可能低于记录值，或牌号不同，"
        "也可能是附着的气泡使小球变慢。"
    ),
    "reference.extrapolated": "在 10 至 40 °C 之外，液体数据是外推的，可能相差百分之几十。",
    "reference.checkDiameter": "也请核对小球直径。",
    "reference.speed": "它的速度与参考值相差 {change}。",
    "reference.farthest": "在 {count} 次实验中，这一次偏离参考值最多。",
}
