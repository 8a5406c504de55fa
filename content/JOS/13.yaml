title: Homes toward the sunrise
story: Sharing out the land
intro: Joshua has grown old, and the tribes are waiting for their homes. There were no printed maps, so the land is drawn in words. Listen for rivers, mountains and a sea.
talk: The tribe of Levi got no land, because God himself was their share. What do you have that is better than anything you can own?

speeches: |
  1 You are | god | kindly

scenes:
  - from: 1
    title: Much land still to go
    alt: From a mountaintop, white-haired Joshua looks toward the cedars of Lebanon in a stream of light.
  - from: 8
    title: Levi’s special share
    alt: A Levite lifts his hands beside the altar fire, with the hills and villages of other tribes far behind.
  - from: 15
    title: Reuben’s high plain
    alt: A shepherd girl and her sheep rest under Reuben’s banner, below the slopes of Pisgah.
  - from: 24
    title: Gad’s riverbank and Bashan
    alt: Gad’s tent banner and Manasseh’s banner fly by the Jordan, with the cattle and oaks of Bashan.

echoes: |
  1 very much land
  11 all Mount Hermon
  20 the slopes of Pisgah
  30 sixty cities

questions: |
  100 | 1 | When much land was still left to share, what did God say that Joshua had become? | Old | Rich | Lazy | Proud
  200 | 15 | Who gave the tribe of Reuben its land east of the Jordan? | Moses | Aaron | Caleb | Abraham
  300 | 33 | Which tribe was given no land, because the LORD was its inheritance? | Levi | Gad | Judah | Dan
  400 | 3 | How many lords of the Philistines did God name to Joshua? | Five | Three | Seven | Ten
  500 | 30 | How many cities in Bashan, the villages of Jair, went to half of Manasseh? | Sixty | Twenty | Forty | Ninety

quotations: |
  1 You are old ... to be possessed

puzzleWords: |
  14 Levi | The tribe whose inheritance was the LORD
  15 Reuben | This tribe’s home was the plain by Medeba
