TEXTS = {
    "separator": "；",
    "label.temperature": "温度",
    "label.drag": "管壁与惯性",
    "label.liquid": "液体",
    "label.residual": "未解释部分",
    "label.ballSize": "小球大小",
    "label.ballDensity": "密度",
    "label.uncertainty": "不确定度",
    "label.deviation": "偏离其他实验",
    "label.biasOfRun": "{code} 的偏差",
    # Missing evidence
    "headline.outOfScope": "这个问题超出了我能解释的范围。",
    "scope": (
        "我可以给出某次实验的结果，也可以回答：实验结果为什么不同，"
        "某个参数如何影响速度、黏度或雷诺数，哪次实验最不可靠，斯托克斯定律是否成立，"
        "结果为什么偏离参考值，以及下次该改进什么。"
    ),
    "headline.missingRun": "找不到这次实验的结果。",
    "missingRun": "你的档案中没有已分析的实验 {codes}。请核对编号，并确认它已有结果且已同步。",
    "headline.noRuns": "还没有可解释的结果。",
    "noRuns": "请先完成一次测量并同步，然后再提问。",
    "headline.noMatch": "没有符合条件的实验。",
    "noMatch": "请去掉液体、日期、温度、尺寸或名称再问一次。",
    "headline.oneRun": "比较至少需要两次实验。",
    "oneRun": "我只找到实验 {run}。请再测一次，或问它为什么偏离参考值。",
    "truncated": "我查看了符合条件的最近 {count} 次实验。",
    "filtered": "我查看了符合你的问题的 {count} 次实验。",
    # Stored results
    "result.headline.viscosity": "黏度为 {value}。",
    "result.headline.speed": "收尾速度为 {value}。",
    "result.headline.reynolds": "雷诺数为 {value}。",
    "result.headline.several": "已保存的结果。",
    "result.withUncertainty": (
        "实验 {run} 在 {temperature} 下用 {diameter} 的小球测得 {value} ±\u00a0{half_width}。"
    ),
    "result.withoutUncertainty": "实验 {run} 在 {temperature} 下用 {diameter} 的小球测得 {value}。",
    "result.flow": "收尾速度为 {speed}，雷诺数为 {reynolds}。",
    "result.truncated": "这里只列出前 {count} 次。",
    # Differences
    "headline.temperature": "主要是温度。",
    "headline.wall": "主要是管壁效应。",
    "headline.inertia": "主要是惯性：雷诺数偏高。",
    "headline.liquid": "主要是液体不同。",
    "headline.ballSize": "主要是小球大小。",
    "headline.ballDensity": "主要是小球密度。",
    "headline.tracking": "主要是跟踪质量差。",
    "headline.mistypedDiameter": "很可能是直径输错了。",
    "headline.mistypedTemperature": "很可能是温度输错了。",
    "headline.mistypedDensity": "很可能是小球密度输错了。",
    "headline.liquidOffTable": "很可能是液体本身或其温度。",
    "headline.unexplained": "差异确实存在，但记录无法解释。",
    "headline.none": "没有实质差异。",
    "total.more": "实验 {run} 的结果比实验 {base} 高 {size}。",
    "total.less": "实验 {run} 的结果比实验 {base} 低 {size}。",
    "total.values": "实验 {run} 的结果是 {value}，实验 {base} 是 {base_value}。",
    "temperature.warmer": "实验 {run} 的温度高 {step}，而这种液体每升高一度黏度约下降 {rate}。",
    "temperature.colder": "实验 {run} 的温度低 {step}，而这种液体每升高一度黏度约下降 {rate}。",
    "temperature.unquantified": (
        "温度较高的一次黏度较低，符合预期；但这种液体没有温度数据，无法核对这 {residual} 的差异。"
    ),
    "temperature.equivalent": "温度只要差 {step} 就足以造成这一差异。",
    "liquid": "两次实验用的液体不同，由此带来 {change} 的差异。",
    "withinUncertainty.residual": "剩余部分在 ±{tolerance} 的不确定度之内。",
    "withinUncertainty.total": "这在 ±{tolerance} 的不确定度之内。",
    "unexplained": (
        "扣除温度、管壁和惯性后，剩余差异仍大于不确定度。"
        "请检查温度计、标尺位置以及小球上是否有气泡。"
    ),
    "alsoCheck": "也请检查实验 {run}：全部修正后它仍偏离其他实验 {residual}。",
    "otherLiquidsLeftOut": "其他液体的实验未计入。",
    "mistyped.diameter": (
        "实验 {run} 记录的直径是 {typed}，但下落速度相当于约 {implied} 的小球，"
        "而结果与直径的平方成正比。"
    ),
    "mistyped.alternatives": "如果直径无误，请检查小球材料、液体种类和液柱高度。",
    "mistyped.temperature": "实验 {run} 记录的温度是 {typed}，但小球的下落速度对应 {implied}。",
    "mistyped.density": "实验 {run} 记录的密度是 {typed}，但下落速度对应 {implied} 的小球。",
    "drag.wall": (
        "实验 {run} 中 {diameter} 的小球占量筒内径的 {ratio}，管壁的阻碍超过了常规修正量。"
    ),
    "drag.inertia": (
        "实验 {run} 记录的雷诺数为 {reynolds}，惯性带来的额外阻力被斯托克斯定律算成了黏度。"
    ),
    "drag.bias": "这使结果偏高 {bias}；精确修正后为 {corrected}。",
    "drag.alreadyCorrected": "所显示的结果已对此作了精确修正。",
    "drag.outsideTable": "这已超出精确修正的范围，结果偏高，且无法给出偏高多少。",
    "tracking": "实验 {run} 的速度不可靠：{problems}。",
    "tracking.windowNotSteady": "所选区间内不是匀速",
    "tracking.speedDrift": "下落过程中速度漂移",
    "tracking.ballOffAxis": "小球远离轴线",
    "tracking.lostOnce": "小球丢失了一次",
    "tracking.lostRepeatedly": "小球丢失了 {value} 次",
    "tracking.scatter": "数据点相对拟合线的离散达 {value}",
    "tracking.manual": "下落时间是手动测的",
    "tracking.fewPoints": "只有 {value} 个点参与拟合",
    "tracking.looseFit": "拟合速度的不确定度达 {value}",
    "speed.total": "小球在实验 {run} 中的速度是 {speed}，在实验 {base} 中是 {base_speed}。",
    "speed.ballSize": "速度与直径的平方成正比，由此带来 {change} 的差异。",
    "speed.ballDensity": "速度与小球和液体的密度差成正比，由此带来 {change} 的差异。",
    "speed.wall": "管壁与惯性的附加阻力使速度变化 {change}。",
    "speed.temperature": "温度越高液体越稀，温差使速度变化 {change}。",
    "speed.liquid": "两种液体的黏度不同，由此带来 {change} 的差异。",
    # Reliability
    "problem.wall": "小球相对量筒太大。",
    "problem.inertia": "雷诺数太高。",
    "problem.tracking": "跟踪质量差。",
    "problem.mistypedDiameter": "很可能是直径输错了。",
    "problem.mistypedTemperature": "很可能是温度输错了。",
    "problem.mistypedDensity": "很可能是小球密度输错了。",
    "problem.uncertainty": "不确定度偏大。",
    "problem.unexplained": "原因不明的离群值。",
    "headline.best": "误差最小的一次。",
    "headline.sound": "这次实验看起来可靠。",
    "headline.allSound": "没有哪次实验明显有问题。",
    "reliability.best": "在 {count} 次实验中，实验 {run} 最可靠。",
    "reliability.worst": "在 {count} 次实验中，实验 {run} 最不可靠。",
    "reliability.doubtful": "请谨慎使用实验 {run}。",
    "reliability.sound": "实验 {run} 没有跟踪问题或明显偏差。",
    "reliability.agrees": "它与同种液体的其他实验一致。",
    "reliability.noPeers": "没有同种液体的其他实验可供核对。",
    "reliability.allSound": (
        "{count} 次实验都没有跟踪问题、明显偏差或离群现象。综合不确定度与偏差，实验 {run} "
        "排在最后。"
    ),
    "deviation.above": "全部修正后，实验 {run} 仍比典型的实验 {base} 高 {size}。",
    "deviation.below": "全部修正后，实验 {run} 仍比典型的实验 {base} 低 {size}。",
    "halfWidth": "它的不确定度为 ±{half_width}（置信水平 95 %）。",
    # Stokes' law
    "stokes.holds": "斯托克斯定律成立。",
    "stokes.roughly": "只是近似成立：未超出上限，但偏差明显。",
    "stokes.all.wall": "不成立：小球相对量筒太大。",
    "stokes.all.inertia": "不成立：雷诺数太高。",
    "stokes.some.wall": "并非都成立：有小球相对量筒太大。",
    "stokes.some.inertia": "并非都成立：有实验的雷诺数太高。",
    "stokes.count": (
        "{count} 次实验中，有 {valid_count} 次雷诺数小于 1 且小球直径不超过内径的五分之一。"
    ),
    "stokes.withinLimits": (
        "雷诺数最大为 {reynolds}（上限为 1），小球最多占量筒内径的 {ratio}（上限为 20 %）。"
    ),
    "stokes.runWithinLimits": (
        "雷诺数为 {reynolds}（上限为 1），小球占量筒内径的 {ratio}（上限为 20 %）。"
    ),
    "stokes.remainingBias": "常规管壁修正后，实验 {run} 仍有 {bias} 的偏差，精确修正可以消除它。",
    # References
    "headline.noReference": "没有可比较的参考值。",
    "headline.agrees": "与参考值相符。",
    "reference.missing": "实验 {run} 所用液体的黏度未知。请打开该实验并导入参考文件。",
    "reference.attached": "实验 {run} 的结果是 {value}，其参考值是 {reference}（{change}）。",
    "reference.liquidData": (
        "实验 {run} 的结果是 {value}，而该液体在 {temperature} 时应为 {reference}（{change}）。"
    ),
    "reference.temperature": "参考值对应 {nominal} 的液体，而实验温度是 {actual}。",
    "reference.thinner": (
        "精确修正后仍差 {residual}。液体可能比记录的更热，或已被稀释，例如甘油会吸收空气中的水分。"
    ),
    "reference.thicker": (
        "精确修正后仍差 {residual}。液体可能比记录的更冷或规格不同，也可能是气泡使小球变慢。"
    ),
    "reference.extrapolated": "在 10 至 40 °C 之外，液体数据是外推的，可能相差百分之几十。",
    "reference.checkDiameter": "也请核对小球直径。",
    "reference.speed": "它的速度与参考值相差 {change}。",
    "reference.farthest": "在 {count} 次实验中，这一次偏离最大。",
    # Effects
    "effect.temperature.speed": "温度越高，下落越快。",
    "effect.temperature.viscosity": "温度越高，黏度越低。",
    "effect.temperature.reynolds": "温度越高，雷诺数显著增大。",
    "effect.ballDiameter.speed": "小球越大，下落越快。",
    "effect.ballDiameter.viscosity": "黏度本身不变，但大球测得的值偏高。",
    "effect.ballDiameter.reynolds": "小球越大，雷诺数显著增大。",
    "effect.ballDensity.speed": "小球密度越大，下落越快。",
    "effect.ballDensity.viscosity": "只要小球不过快，测得的黏度不变。",
    "effect.ballDensity.reynolds": "小球密度越大，雷诺数越大。",
    "effect.cylinderDiameter.speed": "量筒越细，下落越慢。",
    "effect.cylinderDiameter.viscosity": "黏度本身不变，但细量筒测得的值偏高。",
    "effect.cylinderDiameter.reynolds": "量筒越细，雷诺数越小。",
    "effect.liquidHeight.speed": "液柱高度不改变收尾速度。",
    "effect.liquidHeight.viscosity": "液柱高度不改变黏度。",
    "effect.liquidHeight.reynolds": "液柱高度不改变雷诺数。",
    "effect.liquid.speed": "液体越黏，下落越慢。",
    "effect.liquid.viscosity": "每种液体有各自的黏度。",
    "effect.liquid.reynolds": "液体越黏，雷诺数显著减小。",
    "law.temperature": "黏度随温度近似按指数下降。速度与黏度成反比，雷诺数与黏度的平方成反比。",
    "law.ballDiameter": (
        "速度与直径的平方成正比，雷诺数与直径的立方成正比；靠近管壁或雷诺数较大时增长变慢。对大球，"
        "常规管壁修正不够。"
    ),
    "law.ballDensity": (
        "速度和雷诺数都与小球和液体的密度差成正比。雷诺数接近 1 时，惯性就会使结果偏高。"
    ),
    "law.cylinderDiameter": (
        "小球占内径的比例越大，管壁带来的阻力越大。比例超过约十分之一后，常规修正就不够了。"
    ),
    "law.liquidHeight": (
        "液柱越高，可测的匀速段越长。液柱高度决定视频的比例尺，它的误差会直接进入结果。"
    ),
    "law.liquid": "速度与黏度成反比，雷诺数与黏度的平方成反比。",
    "name.temperature": "温度",
    "name.ballDiameter": "小球直径",
    "name.ballDensity": "小球密度",
    "name.cylinderDiameter": "量筒内径",
    "name.liquidHeight": "液柱高度",
    "name.liquid": "液体",
    "name.speed": "速度",
    "name.viscosity": "结果",
    "name.reynolds": "雷诺数",
    "trend": (
        "在 {count} 次可比的实验中，"
        "{quantity}从 {first_value} 时的 {first_result}（实验 {first}）"
        "变为 {last_value} 时的 {last_result}（实验 {last}）。"
    ),
    "trend.perDegree": "即每度 {rate}。",
    "trend.power": "即指数为 {exponent} 的幂律。",
    "trend.corrected": "全部修正后的变化为 {change}。",
    "trend.missing": "你的档案还无法显示这一趋势：需要两次只有{parameter}不同的实验。",
    # Advice
    "action.temperature": "保持温度稳定。",
    "action.wall": "换用更小的球或更粗的量筒。",
    "action.inertia": "换用更小或更轻的球以降低雷诺数。",
    "action.tracking": "提高跟踪质量。",
    "action.mistypedDiameter": "重新测量小球直径。",
    "action.mistypedTemperature": "重新读取温度。",
    "action.mistypedDensity": "核对小球密度。",
    "action.liquidOffTable": "检查液体及其温度。",
    "action.unexplained": "重做那次离群的实验。",
    "action.none": "没有发现方法上的问题，只需再减小不确定度。",
    "advice.temperatureSpread": (
        "实验 {run} 的温度比实验 {base} 高 {step}，仅此一项就使黏度降低 {size}。"
        "如果不是有意改变温度，请等液温稳定，并在每次落球时读数。"
    ),
    "advice.tracking": "请使用均匀照明、纯色背景和落球导向器，并保持手机稳定。",
    "advice.budget": "要减小实验 {run} 的标准不确定度中最大的一项（{size}），请{action}。",
    "advice.noBudget": "打开实验 {run} 即可计算它的不确定度分量。",
    "advice.repeat": "至少落球三次，以便检验离散程度。",
    "source.ballDiameter": "小球直径",
    "source.cylinderDiameter": "量筒内径",
    "source.ballDensity": "小球密度",
    "source.liquidDensity": "液体密度",
    "source.velocityFit": "速度拟合",
    "source.velocityScale": "视频比例尺",
    "source.axisOffset": "偏离轴线",
    "remedy.ballDiameter": "用千分尺从几个方向测量小球",
    "remedy.cylinderDiameter": "用游标卡尺测量量筒内径",
    "remedy.ballDensity": "称量一批小球以得到其密度",
    "remedy.liquidDensity": "用密度计测量液体密度",
    "remedy.velocityFit": "跟踪更长的一段下落过程",
    "remedy.velocityScale": "让液柱充满画面，并用放大镜对准标尺",
    "remedy.axisOffset": "使用落球导向器或第二部手机",
}
