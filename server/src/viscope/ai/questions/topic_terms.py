"""Words that say what a question asks for. Input is in lower case."""

from viscope.ai.questions.vocabulary import compile_terms

REFERENCE = compile_terms(
    r"referenc\w*|tables?|tabulated|literature|(?:hand|text) ?books?|theor\w*|published|"
    r"data ?sheets?|nominal|simulat\w*|numerical|solver|cfd|manufacturer'?s?|"
    r"(?:accepted|true|known|real|standard|book|official|correct|actual|given|quoted|listed|stated)"
    r" (?:value|viscosity|figure|number)|(?:lab |work)sheet|handout|about right|reasonable|"
    r"plausible|realistic|ballpark|should the \w+ be|"
    r"(?:right|correct) (?:answer|result|number)|(?:percent\w*|%|relative) (?:error|difference)|"
    r"(?:google|wiki\w*|internet|online|books?|manual|label|bottle|teacher) (?:says?|said|gives?)|"
    r"expected|predict\w*|should (?:be|have been|get)|(?:supposed|meant) to|sim|benchmark|"
    r"look-?up|on the (?:bottle|label)|"
    r"(?:right|correct|normal|typical|sensible)(?= for\b| ?\??$)",
    "参考值?|理论值?|标准值|文献|手册|查表|表值|表中|表里|公认|真值|真实值|模拟|仿真|数值解|预期|标称|课本|教材|"
    "[书网瓶]上|标签|老师[说给]|资料|正确答案|标准答案|(?:相对|百分)误差|"
    "实际[值黏粘]|讲义|正常吗|合理|对不对|对吗",
)
OFFSET = compile_terms(
    r"too (?:high|low|big|small|large)|(?:so|way|far) off|(?:over|under)estimat\w*",
    "太高|太低|太大|太小",
)
STOKES = compile_terms(
    r"stoke'?s?'?|laminar|creeping|turbulen\w*|assumptions?|regime|negligible|"
    r"correction (?:\w+ )?(?:enough|valid|needed|sufficient)|"
    r"(?:ignor|neglect)\w* (?:the )?walls?|wall effects? matter|flow (?:is )?smooth|"
    r"drag\b.*\blinear|linear drag|enough for the (?:formula|equation|law)|"
    r"(?:formula|equation|law|model|approximation)\b.*\b"
    r"(?:valid|hold|appl|work|ok|break|met|satisf|justif|right|true|fail)\w*|"
    r"inertia\w*|walls?\b.*\b(?:large|big|small|problem|important|signif\w*)|"
    r"(?:tube|cylinder) (?:\w+ )?(?:too (?:narrow|thin|small)|(?:wide|big) enough)|"
    r"(?:reynolds|(?<!')re)\b.*\b"
    r"(?:enough|too \w+|ok|okay|fine|acceptable|below|above|under|limit|problem|high|matter)|"
    r"(?:fall\w*|ball\w*) (?:\w+ )?(?:too (?:fast|big|large)|(?:slow|small)\w* enough)",
    "斯托克斯|层流|[湍紊]流|蠕动|假设|适用|成立|公式|惯性|"
    "(?:雷诺数|re).*(?:够|太|过|小于|大于|超|问题)|"
    "球.{0,8}太[大快]|壁.*(?:忽略|大不大|严重)",
)
ADVICE = compile_terms(
    r"next (?:time|run|drop|lab|lesson|attempt|experiment|trial)|improv\w*|advi[cs]e|tips?|"
    r"(?:should|could|would) (?:i|we|you) (?:use|try|choose|pick)|(?:be|been|made|done) better|"
    r"better way|get rid of|prevent|what (?:next|now)|next steps?|pointers|"
    r"(?:best|ideal|optimal) (?:ball|size|way|tube|cylinder|temperature)|would help|"
    r"(?:ball|size|tube|cylinder) (?:is|works|would be) (?:the )?(?:best|ideal|optimal)|"
    r"(?:error|uncertainty) comes? from|"
    r"(?:uncertainty|error bars?) (?:is |are )?(?:so|too) (?:big|large|high|wide)|"
    r"how (?:do i|do we|can i|can we|to) (?:stop|get|make|keep)|"
    r"recommend\w*|suggest\w*|differently|fix|optimi[sz]e|"
    r"(?:get|do|make|obtain|achieve)\b.*\b"
    r"(?:better|closer|more (?:accura|precis|reliab|consist)\w*)|"
    r"(?:be|measure) more \w+|reduce|minimi[sz]e|cut|shrink|avoid|"
    r"(?:should|can|could|do|to|must)(?: i| we)? (?:change|adjust)|what should (?:i|we)|"
    r"how (?:can|could|do|should) (?:i|we) (?:lower|decrease|increase)|"
    r"sources? of (?:error|uncertaint\w*)|error (?:sources?|budget)|uncertainty budget|"
    r"(?:limits?|dominates?) (?:\w+ )?(?:accuracy|precision|uncertainty|error)",
    "下次|下一次|改进|改善|建议|优化|(?:提高|提升).*(?:精|准|可靠|质量)|"
    "(?:减小|减少|降低|消除|避免).*(?:误差|不确定度|差异|偏差|警告)|(?:怎么|怎样|如何|咋).*更|"
    "不确定度.{0,4}(?:这么|太)大|"
    "该[用选换]|该?[怎咋]么?[办改]|该怎么做|误差.*来[源自]|注意[什啥哪事]|接下来|下[回一]步?[该要做]|"
    "(?:怎么|怎样|如何|咋)[把让使]|做得更|哪里可以",
)
RELIABILITY = compile_terms(
    r"(?:un)?reliab\w*|(?:un|dis)?trust\w*|worst|best|outliers?|suspic\w*|suspect|dubious|"
    r"doubt\w*|questionable|dodg\w*|discard\w*|exclude|throw|reject\w*|"
    r"accept|approve|redo|re-?run|retake|"
    r"(?:i|we|to) repeat(?! it)|repeat(?:ed|ing)? (?:which|any)|(?:be|needs?) repeat\w*|"
    r"nois(?:y|ier|iest)|weakest|poorest|bad|faulty|anomal\w*|odd one|stands? out|quality|believe|"
    r"fishy|rubbish|junk|garbage|useless|iffy|wonky|legit\w*|keeper|should \w+ count|"
    r"shouldn'?t (?:i|we) use|most off|"
    r"poor(?:ly)?|badly|flaw\w*|sketchy|shaky|usable|"
    r"(?:can|could) (?:i|we) (?:use|keep|report|put)|"
    r"(?:is|are|was|were|looks?|seems?)\b.*\b(?:ok|okay|fine|alright|valid|accurate|precise)|"
    r"credible|dependable|confiden\w*|ignore|leave out|good|rely|"
    r"(?:least|most|less) (?:in)?(?:accurate|precise|certain|uncertain)|"
    r"(?:largest|biggest|highest|smallest|lowest) (?:error|uncertaint)\w*|"
    r"which\b.*\b(?:wrong|remove|delete|drop|leave|problem\w*)",
    "可靠|可信|靠谱|最差|最好|最不?准|异常|离群|剔除|舍弃|排除|重做|重测|可疑|有问题|相信|"
    "(?:误差|不确定度)最|不太对|准不准|准吗|能用吗|能不能用|[去删扔舍丢]掉|"
    "靠[得不]住|驳回|行不行|行吗|离谱|作废",
)
TRACKING = compile_terms(
    r"(?:los[et]s?|losing|miss\w*) (?:track of |sight of )?the ball|ball (?:\w+ )?lost|track\w*|"
    r"detect\w*|blur\w*",
    "跟丢|丢失|跟踪|追踪|识别",
)
OWN_MISTAKE = compile_terms(
    r"(?:did|do|am|are|have) (?:i|we) (?:(?:do|doing|done|go|going|gone) (?:\w+ )?wrong|"
    r"(?:mess|screw)\w* up|ma[dk]e an? \w+)",
    "我们?(?:是不是)?(?:哪[里儿步]|什么地方).{0,3}(?:错|不对|不好)",
)
# Weaker than DIFFERENCE: "They don't agree. What went wrong?" is a comparison.
FAULT = compile_terms(
    r"wrong|mistakes?|(?:mess|screw)\w* up|problems?|issues?|warn\w*|flag\w*|fail\w*|"
    r"(?:look|seem|feel|something)\w* (?:\w+ ){0,2}(?:off|odd|weird|strange|funny)",
    "[做测弄搞出]错|失误|失败|警告|毛病",
)
BEST = compile_terms(
    r"best|most (?:reliable|trust\w*|accurate|precise|credible|dependable)|trust (?:the )?most|"
    r"(?:smallest|lowest) (?:error|uncertaint)\w*",
    "最可靠|最可信|最靠谱|最好|最准|(?:误差|不确定度)最小",
)
SUPERLATIVE = compile_terms(r"least|most(?! recent)|worst|best|rank\w*", "最(?![近后新早])")
RANKING = compile_terms(r"which|whose|any|outliers?", "哪|有没有")
EFFECT = compile_terms(
    r"affect\w*|effects?|influenc\w*|depend\w*|impact\w*|relat\w*|trends?|matters?|"
    r"link\w*|connect\w*|would (?:it|the)|makes? (?:a|any) difference|"
    r"correlat\w*|role|sensitiv\w*|proportional|function of|what if|happens?|if (?:i|we|the)|"
    r"(?:chang|var|scal|grow|ris|increas|decreas|go up|go down|drop|fall)\w* (?:with|as|when)|"
    r"do(?:es)? .+ (?:change|alter|do to|make|speed up|slow down|increase|decrease)|"
    r"(?:non-?)?linear\w*|exponential\w*|"
    r"doubl\w*|halv\w*|what does .+ do|per (?:degree|mm|kelvin)",
    "影响|关系|随|如果|假如|要是|越.+越|趋势|取决|作用|会怎|[加翻]倍|减半|[正反]比|每升?高?一?度|"
    "会[快慢变]",
)
COMPARATIVE = compile_terms(
    r"(?:warm|hott|cold|cool|bigg|larg|small|heavi|light|dens|wid|narrow|thick|thinn|deep|tall)er|"
    r"runnier|stickier|heat\w*|versus|vs|against|squared|cubed",
    "升高|降低|增大|减小|加热|更[大小重轻热冷]",
)
DIFFERENCE = compile_terms(
    r"diff\w*|(?:dis)?agree\w*|var(?:y|ies|ied|ying|ia\w*)|(?:in)?consisten\w*|scatter\w*|"
    r"spread|same|(?:mis)?match\w*|compar\w*|gaps?|discrepan\w*|deviat\w*|diverg\w*|apart|"
    r"fluctuat\w*|jump\w*|all over the (?:place|map)|line up|identical|equal|similar|"
    r"reproduc\w*|repeat\w*|conflict\w*|contradict\w*|(?:each|every) time|drift\w*|"
    r"(?:isn'?t|not) what (?:i|we) (?:got|had|measured)|"
    r"tally\w*|constant|(?:un)?stable|uneven|noise|chance",
    "不同|不一样|一样|相同|(?<!误)差|一致|对不上|区别|比较|对比|波动|分散|"
    "离散|不符|吻合|偏差|出入|不稳定|重复性|每次|忽[高快大]|时[高快大]时|一回事",
)
INEQUALITY = compile_terms(
    r"(?:high|low|fast|slow|great|bigg|small|larg)er|more|less|chang\w*|off|weird|odd|longer|shorter|"
    r"going on|worse|strange|unusual|so (?:high|low|fast|slow)|"
    r"(?:went|go\w*) (?:up|down)|versus|vs",
    "偏[高低大小离]|更[高低快慢]|比|变[了化]|奇怪|这么[高低快慢]|不对",
)
EXPLANATION_REQUEST = compile_terms(
    r"why|how come|explain\w*|caus\w*|reasons?|accounts? for", "为什么|为何|为啥|原因|解释|怎么回事"
)
LOOKUP = compile_terms(
    r"what(?:'?s| is| was| were| are| did)|how (?:much|fast|long|warm|hot|big)|show|tell me|"
    r"give me|list|summar\w*|details?|values?|numbers",
    "多少|多[大快]|看看|查看|显示|列出|总结|是什么|是啥",
)
AVERAGE = compile_terms(
    r"averages?|avg|(?<=the )mean|(?<=our )mean|(?<=my )mean|(?<=class )mean|^mean|"
    r"standard deviation|std",
    "平均|均值|标准偏?差",
)
EXTREME = compile_terms(
    r"(?:high|low|fast|slow|quick)est|m(?:ax|in)(?:imum)?|range|how many",
    "最[高低快慢]|范围|几次实验|多少次|哪些",
)
DEFINITION = compile_terms(
    r"what(?:'?s| is| are| does)|defin\w*|mean(?:s|ing)?|explain",
    "什么是|啥是|是[什啥]么?|意思|定义|含义|解释",
)
# People, history, how to carry out a step, and how two concepts differ: no run explains these.
PROPERTY = (
    "(?:viscosity|density|accuracy|precision|mass|weight|kinematic|dynamic|error|uncertainty)"
)
BACKGROUND = compile_terms(
    rf"between {PROPERTY} and {PROPERTY}|{PROPERTY} the same as {PROPERTY}|"
    r"who (?:is|was|invented|discovered|came up)|history of|named after|deriv\w*|prove|buy|"
    r"how (?:do|can|should) (?:i|we|you) (?:calculate|compute|work out|calibrate|clean)|"
    r"how to (?:calculate|compute|work out|calibrate|clean)",
    "是谁|谁发[现明]|推导|证明|哪里?买|[怎如].{1,2}(?:计算|校准|清洗)",
)
PAST_TENSE = compile_terms(r"did\w*|was\w*|were|fell|got|gave|took|came|went", "这次|那次|刚才")
# Operating the app, which is outside the engine's scope even where a run is named.
APP_ACTION = compile_terms(
    r"export\w*|import|shar(?:e|ing)|upload|download|print|rename|password|"
    r"^(?:delete|remove|edit|sync)|"
    r"(?:log|sign) ?(?:in|out)|how (?:do i|can i|to) (?:delete|join|sync|edit)|"
    r"write (?:me|my|a|the)",
    "导出|导入|分享|上传|下载|打印|密码|登录|[怎如].{1,2}(?:删除|加入|同步)|帮我写",
)

# A question that continues the previous one: "and in castor oil?", "那速度呢", "why?".
CONTINUATION = compile_terms(
    r"^(?:and|same for|now for)|(?:what|how) about|^(?:but )?why(?= ?\??$)",
    "^那(?![一个次组些])|呢[?。]?$|^为[什啥]么?[?。]?$",
)
