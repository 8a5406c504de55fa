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
  - from: 20
    title: Name by name
    alt: A long line of men waits at a table where a scribe writes each name on a long scroll.
  - from: 32
    title: The great total
    alt: Moses and Aaron stand on a hill beside a heap of finished scrolls, looking over tents as far as they can see.
  - from: 47
    title: The Levites’ own work
    alt: Levites in white pitch their tents in a ring close around the tabernacle.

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
