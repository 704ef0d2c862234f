gradeBand: S1
zh:
  name: 集合及其运算
  idea: 交集由两个集合的公共元素组成，并集由属于其中至少一个集合的元素组成，补集是全集中剩下的元素。
  example: $A=\{1,2,3\}$，$B=\{2,3,4\}$，则 $A\cap B=\{2,3\}$，$A\cup B=\{1,2,3,4\}$。
  slip: 空集是任何集合的子集，讨论 $B\subseteq A$ 时不要漏掉 $B$ 为空集的情况。
  keywords: 集合，交集，并集，补集，子集，全集，空集，元素的个数
en:
  name: Sets
  idea: The intersection holds what two sets share, the union holds what is in either, and the complement holds the rest of the universal set.
  example: For $A=\{1,2,3\}$ and $B=\{2,3,4\}$, $A\cap B=\{2,3\}$ and $A\cup B=\{1,2,3,4\}$.
  slip: The empty set is a subset of every set; do not forget that case.
  keywords: intersection, union, subset, subsets, complement of, empty set, universal set

questions:
  - id: intersect-two-intervals
    zh:
      stem: 已知集合 $A=\{x\mid -1<x<3\}$，$B=\{x\mid x\ge1\}$，求 $A\cap B$。
      steps: |
        交集中的数要同时满足两个条件，在数轴上取两个范围的公共部分。
        1属于两个集合，可以取到；3不属于 $A$，不能取到。
      answer: $\{x\mid 1\le x<3\}$
    en:
      stem: Given $A=\{x\mid -1<x<3\}$ and $B=\{x\mid x\ge1\}$, find $A\cap B$.
      steps: |
        A member of the intersection meets both conditions, so take the overlap on a number line.
        The endpoint 1 is in both sets, but 3 is not in $A$.
      answer: $\{x\mid 1\le x<3\}$
