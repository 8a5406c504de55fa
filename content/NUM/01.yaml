title: Every tribe is counted
story: The camp at Sinai
intro: A year has passed since Israel left Egypt, and the tabernacle is ready. Before the journey goes on, God wants his people counted.
talk: There were thousands of people, yet God had them counted by name, one by one. How does it feel to know that God knows your name?

speeches: |
  2 Take a census | god | clearly
  49 Only the tribe | god | solemnly

scenes:
  - from: 1
    title: Twelve helpers
    event: true
    alt: Twelve leaders line up before Moses and Aaron at the foot of Mount Sinai, and Moses holds an open scroll.
    picture: |
      mountain-foot morning wide
      crowd 66 elders twelve left happy size:1.1 focus
      aaron 9 vestments size:1.2
      moses 25 holding:scroll size:1.2
  - from: 20
    title: Name by name
    alt: A line of men waits while a scribe with a pen marks each name on a scroll taller than he is.
    picture: |
      camp noon
      census-scroll 39 focus
      elder 11 holding:pen-and-ink happy size:0.9
      man 67 left happy size:0.9
      man 82 middle left
      man 94 back left size:1.2
  - from: 32
    title: The great total
    alt: Moses and Aaron stand on a hill beside a heap of finished scrolls, looking over tents as far as they can see.
    picture: |
      desert afternoon
      tent-plain
      aaron 10 vestments amazed size:0.9 y:88
      moses 28 pointing happy size:0.9 y:88 focus
      letter 20 count:6 y:98
      scroll 43 y:96 size:1.3
  - from: 47
    title: The Levites’ own work
    alt: The Levites’ white tents stand in a ring close around the tabernacle, and two Levites bring a hammer and rope.
    picture: |
      desert morning wide
      levite-ring 50 middle y:85 focus
      levite 12 striking holding:hammer happy y:97
      tent-peg 29 size:0.6 y:97
      levite 88 left walking holding:rope happy y:97

echoes: |
  2 one by one
  20 by their families
  44 the twelve men
  54 so they did

questions: |
  100 | 52 | What did the Israelites live in at Sinai? | Tents | Castles | Log cabins | Tree houses
  200 | 50 | Who were chosen at the first census to carry and care for the tabernacle? | The Levites | The Egyptians | The Danites | The Midianites
  300 | 3 | From what age were men counted in the census at Sinai? | Twenty | Twelve | Thirty | Fifty
  400 | 27 | Which tribe was the largest at Sinai, with 74,600 men? | Judah | Reuben | Dan | Ephraim
  500 | 7 | Who stood with Moses for the tribe of Judah at the first census? | Nahshon | Elizur | Gamaliel | Abidan

puzzleWords: |
  1 Sinai | The wilderness where Israel was first counted
  20 Reuben | Israel’s firstborn, whose tribe was counted first
