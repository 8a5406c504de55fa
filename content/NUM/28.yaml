title: Every day, week and month
story: Feasts and promises
intro: Soon Israel will have a new leader and a new land. God gives them a calendar, so that all their days will have time for him.
talk: Israel had times for God every day, every week and every year. What are our family’s times for God?

speeches: |
  2 Command the | god | teaching

scenes:
  - from: 1
    title: Each morning, evening and Sabbath
    alt: At sunrise a priest pours a cup out at the altar, with a lamb, a bowl of flour and a jar of oil beside him.
  - from: 11
    title: When the month begins
    alt: Under a thin new moon, two bulls, a ram and seven lambs stand in a row.
  - from: 16
    title: Passover and first fruits
    alt: Among spring flowers, children carry flat bread and the first sheaf of wheat to a priest.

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
