title: Every day, week and month
story: Feasts and promises
intro: Soon Israel will have a new leader and a new land. God gives them a calendar, so that all their days will have time for him.
talk: Israel had times for God every day, every week and every year. What are our family’s times for God?

speeches: |
  2 Command the | god | teaching

scenes:
  - from: 1
    title: Each morning, evening and Sabbath
    alt: Under the morning sun and the evening moon, a priest pours a cup out at the altar, with two lambs and a bowl of flour.
    picture: |
      desert dawn
      sun 18 y:22
      moon 82 y:22
      bronze-altar 60 size:0.95 y:88 focus
      priest 18 pouring holding:cup
      lamb 42 y:98
      flour 62 y:98
      lamb 82 left y:98
  - from: 11
    title: When the month begins
    alt: Under a thin new moon, two bulls, a ram and seven lambs stand in a row.
    picture: |
      desert dusk starry wide
      moon 50 crescent y:28 size:1.8
      bull 18 middle size:1.3
      bull 82 middle left size:1.3
      ram 50 middle size:1.5 focus
      lamb 9
      lamb 23
      lamb 36
      lamb 50
      lamb 64
      lamb 77
      lamb 91
  - from: 16
    title: Passover and first fruits
    alt: Among spring flowers, children bring flat bread and the first sheaf of wheat to a priest.
    picture: |
      valley morning
      girl 10 waving size:1.2 color:red
      boy 28 offering joyful size:1.2 color:teal
      sheaf 58 size:1.7 focus
      flatbread 40 size:1.5 y:99
      priest 87 left speaking happy
      wildflowers 14 y:99
      wildflowers 74 y:99

echoes: |
  4 in the morning
  14 the months of the year
  26 the first fruits

questions: |
  100 | 4 | Which animal did Israel offer to God every morning and every evening? | A lamb | A horse | A camel | A fish
  200 | 17 | What kind of bread was eaten for seven days after Passover? | Unleavened | Raisin | Honey | Sourdough
  300 | 5 | What was mixed with the fine flour of the daily offering? | Beaten oil | Goat’s milk | Wild honey | Spring water
  400 | 26 | In which feast was the day of the first fruits? | Weeks | Trumpets | Booths | Lights
  500 | 11 | How many male lambs were offered at the beginning of each month? | Seven | Two | Twelve | Fourteen

puzzleWords: |
  6 Sinai | The mountain where the daily offering began
