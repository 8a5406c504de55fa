title: Moldy bread and patched sandals
story: Joshua and the kings
intro: News of Jericho and Ai has spread through the land. Most of the kings get ready to fight, but the people of one city have a different idea.
talk: Israel’s leaders made up their minds without asking God. What is something our family could pray about before we decide?

speeches: |
  6 We have | gibeonites | pretending to be tired
  7 What if | israelites | suspicious
  8 We are | gibeonites | bowing low
  8 Who are | joshua | looking closely
  9 Your servants | gibeonites | telling a tall tale
  19 We have | leaders-of-israel | firmly
  21 Let them | leaders-of-israel
  22 Why have | joshua | sternly
  24 Because your | gibeonites | humbly

scenes:
  - from: 1
    title: Dressing up in rags
    event: true
    alt: Sly Gibeonites in patched clothes load a donkey with old sacks, sandals, a wineskin and moldy bread.
    picture: |
      street morning
      donkey 50 loaded size:0.85
      first-gibeonite 19 carrying sly focus
      second-gibeonite 87 left thinking sly
      waterskin 72 y:98 size:1.1
      sandals 34 y:99
      moldy-loaf 52 y:99 size:0.7
  - from: 6
    title: Just look at our bread
    event: true
    alt: A ragged traveler holds out a big, moldy loaf while Joshua rubs his chin.
    picture: |
      camp noon close
      first-gibeonite 22 offering sly
      moldy-loaf 46 y:62 size:1.1 focus
      joshua 80 left thinking worried
      fly 48 flying y:36 count:3 size:0.5
      sandals 50
  - from: 16
    title: Neighbors after all
    event: true
    alt: Outside Gibeon one man chops wood and another carries water, as Joshua looks on.
    picture: |
      hills afternoon
      city 50 far size:0.8
      first-gibeonite 14 tired holding:axe focus
      firewood 38 size:1.4
      second-gibeonite 64 balancing
      joshua 88 left thinking stern

echoes: |
  5 dry and moldy
  8 Who are you
  21 Let them live

questions: |
  100 | 5 | What was the Gibeonites’ bread like when they came to Joshua? | Dry and moldy | Warm and soft | Sweet and sticky | Burned and black
  200 | 6 | Where did the Gibeonites say they had come from? | A far country | The next valley | The city of Ai | A ship at sea
  300 | 14 | What did Israel fail to do before making peace with the Gibeonites? | Ask the LORD | Sample their food | Ask who they were | Hear their story
  400 | 27 | What work did Joshua give the Gibeonites? | Cutting wood and drawing water | Making bricks and building walls | Herding sheep and spinning wool | Grinding grain and baking bread
  500 | 16 | How long after the covenant did Israel learn the truth about the Gibeonites? | Three days | Seven days | One month | One year

quotations: |
  13 our sandals have become old ... long journey

puzzleWords: |
  3 Gibeon | Its people dressed up in worn-out clothes
